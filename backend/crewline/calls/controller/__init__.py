"""The process that keeps the gateway and the call rows in agreement."""
