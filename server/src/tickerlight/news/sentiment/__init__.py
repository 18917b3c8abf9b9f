"""A linear model that scores a headline for one of the companies that it names."""
