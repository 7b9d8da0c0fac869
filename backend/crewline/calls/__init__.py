"""Phone calls: signalling with the app, the call controller and voicemail."""
