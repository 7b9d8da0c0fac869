"""The firm's labels."""

from crewline.labels.models import Label, LabelColour
from dev.seed.context import SeedContext

LABEL_COLOURS = {
    "Fault": LabelColour.RED,
    "Urgent": LabelColour.ORANGE,
    "Quote": LabelColour.BLUE,
    "Maintenance": LabelColour.TEAL,
    "Contract": LabelColour.GREEN,
    "Invoice": LabelColour.GREY,
}


async def seed_labels(context: SeedContext) -> None:
    for name, colour in LABEL_COLOURS.items():
        context.labels[name] = Label(org_id=context.organisation.id, name=name, colour=colour)
    context.session.add_all(context.labels.values())
