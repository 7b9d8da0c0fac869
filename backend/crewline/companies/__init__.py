"""The company details that head a quote."""
