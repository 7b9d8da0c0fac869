"""The operator's push relay, which speaks the gorush protocol."""
