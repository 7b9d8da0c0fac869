"""A local WhatsApp Cloud API and the customers behind it. It imports nothing from crewline."""
