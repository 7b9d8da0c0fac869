"""The labels that a team applies to conversations."""
