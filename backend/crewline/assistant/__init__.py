"""The AI assistant. The language model only proposes; this package decides and acts."""
