"""The firms that use Crewline."""
