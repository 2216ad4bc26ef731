"""Checks of the production setup that start their own servers. See docs/deployment.md."""
