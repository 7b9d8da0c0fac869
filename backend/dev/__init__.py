"""Development entry points, fakes and seed data. Production never imports this package."""
