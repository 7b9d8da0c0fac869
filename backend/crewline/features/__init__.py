"""Features that an admin switches on or off for the organisation."""
