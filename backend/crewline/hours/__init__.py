"""Opening hours, holiday closures and the on-call rota."""
