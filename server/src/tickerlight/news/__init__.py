"""Headlines, the companies that they name and their sentiment."""
