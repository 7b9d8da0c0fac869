"""Creation and lookup of the simulator's records. Nothing here sends a webhook."""

import secrets
import time
from datetime import datetime

from dev.simulator.models import (
    Account,
    ChatMessage,
    Customer,
    JsonObject,
    Media,
    PhoneNumber,
    SimulatorState,
    Template,
)


class Registry:
    def __init__(self, state: SimulatorState | None = None) -> None:
        self.state = state or SimulatorState()

    def add_account(self, **fields: object) -> Account:
        """Add a subscribed account. `fields` override the defaults of Account."""
        account = Account.model_validate(fields)
        self.state.accounts[account.id] = account
        return account

    def add_number(self, account: Account, **fields: object) -> PhoneNumber:
        """Add a registered number. `fields` override the defaults of PhoneNumber."""
        defaults = {"name": account.name, "e164": f"+31775{secrets.randbelow(10**6):06}"}
        number = PhoneNumber.model_validate({"account_id": account.id, **defaults, **fields})
        self.state.numbers[number.id] = number
        return number

    def add_customer(self, **fields: object) -> Customer:
        """Add a customer. With `phone=None` it is known only by its business-scoped user id."""
        defaults = {"name": "Anna Weber", "phone": f"+3161{secrets.randbelow(10**7):07}"}
        customer = Customer.model_validate({**defaults, **fields})
        if customer.phone and not customer.wa_id:
            customer.wa_id = customer.phone.removeprefix("+")
        self.state.customers[customer.id] = customer
        return customer

    def add_template(
        self, account: Account, *, name: str, components: list[JsonObject], **fields: object
    ) -> Template:
        """Add an approved template without validation. `fields` override Template's defaults."""
        template = Template.model_validate(
            {"account_id": account.id, "name": name, "components": components, **fields}
        )
        self.state.templates[template.id] = template
        return template

    def add_media(self, number: PhoneNumber, data: bytes, mime_type: str) -> Media:
        media = Media(account_id=number.account_id, mime_type=mime_type, data=data)
        self.state.media[media.id] = media
        return media

    def open_window(
        self, customer: Customer, number: PhoneNumber, opened_at: datetime | None = None
    ) -> None:
        """Start the 24-hour window at `opened_at` (default: now), unless a later one is open."""
        start_time = opened_at.timestamp() if opened_at else time.time()
        previous_start_time = customer.window_start_times.get(number.id, 0)
        customer.window_start_times[number.id] = max(start_time, previous_start_time)

    def find_customer_by_phone(self, phone: str) -> Customer | None:
        digits = phone.removeprefix("+")
        for customer in self.state.customers.values():
            if customer.wa_id == digits or customer.phone == f"+{digits}":
                return customer
        return None

    def list_templates(self, account_id: str) -> list[Template]:
        return [item for item in self.state.templates.values() if item.account_id == account_id]

    def find_template(self, account_id: str, name: str, language: str) -> Template | None:
        for template in self.list_templates(account_id):
            if (template.name, template.language) == (name, language):
                return template
        return None

    def list_messages(self, customer: Customer) -> list[ChatMessage]:
        """List both directions of what the customer's phone shows, oldest first."""
        return [
            message
            for message in self.state.messages.values()
            if message.customer_id == customer.id and message.error_code is None
        ]

    def list_received_messages(self, customer: Customer) -> list[ChatMessage]:
        return [item for item in self.list_messages(customer) if item.sender == "business"]

    def list_received_texts(self, customer: Customer) -> list[str]:
        return [message.text for message in self.list_received_messages(customer)]
