"""A sample school for development. Load it with `python -m dev.demo_school`."""
