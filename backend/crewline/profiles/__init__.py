"""What users manage themselves: profile, password and signed-in devices."""
