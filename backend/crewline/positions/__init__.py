"""The tables of location sharing. The rules are in crewline.locations."""
