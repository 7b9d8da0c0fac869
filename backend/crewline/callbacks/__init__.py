"""Appointments to call a customer back."""
