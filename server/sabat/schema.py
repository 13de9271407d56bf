"""Imports every table, so that `metadata` describes the whole database."""

from sqlmodel import SQLModel

metadata = SQLModel.metadata
