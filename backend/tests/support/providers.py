from dataclasses import replace


def replace_providers(context, **providers):
    """Replace providers until the end of the test."""
    context.providers = replace(context.providers, **providers)
