"""The operator's `crewline` command."""
