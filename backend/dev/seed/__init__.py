"""Sample data: the fictional heating firm Maasveld Verwarming. `steps` lists the modules."""
