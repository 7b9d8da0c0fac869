"""Translation between the team's languages and the customer's."""
