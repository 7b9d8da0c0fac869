"""The gateway between SIP carriers and WebRTC devices."""
