"""Builds and evaluates the recognition models in server/models."""
