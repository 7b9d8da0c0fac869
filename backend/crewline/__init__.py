"""The Crewline server."""
