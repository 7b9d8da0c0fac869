"""Location sharing: each user's mode, its windows, and the positions on the team map."""
