// Stands in for a stylesheet.
