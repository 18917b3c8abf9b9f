"""The metric catalogue, with the calculation of each metric."""
