"""Tells the app which optional providers the operator has configured."""
