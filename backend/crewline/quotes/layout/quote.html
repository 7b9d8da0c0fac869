<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=794">
  <meta name="format-detection" content="telephone=no">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>{{ texts["title"] }} {{ quote_number }}</title>
  <style>{% include "quote.css" %}</style>
</head>
<body>
  {% if company %}
  <header>
    <div class="brand">
      {% if logo_url %}<img src="{{ logo_url }}" alt="">{% endif %}
      <strong>{{ company.legal_name }}</strong>
    </div>
    <address>
      <div class="multiline">{{ company.address }}</div>
      {{ format_phone_number(company_phone) }}
    </address>
  </header>
  {% endif %}

  <h1>{{ texts["title"] }}</h1>
  <dl>
    <div class="customer">
      <dt>{{ texts.customer }}</dt>
      {% if contact.name %}<dd><bdi>{{ contact.name }}</bdi></dd>{% endif %}
      {% if contact.phone_e164 %}<dd>{{ format_phone_number(contact.phone_e164) }}</dd>{% endif %}
    </div>
    <div><dt>{{ texts.number }}</dt><dd>{{ quote_number }}</dd></div>
    <div><dt>{{ texts.date }}</dt><dd>{{ formatter.format_date(issue_date) }}</dd></div>
    <div><dt>{{ texts.valid_until }}</dt><dd>{{ formatter.format_date(expiry_date) }}</dd></div>
  </dl>

  <table class="lines">
    <thead>
      <tr>
        <th>{{ texts.description }}</th>
        <th>{{ texts.quantity }}</th>
        <th>{{ texts.unit_price }}</th>
        <th>{{ texts.vat }}</th>
        <th>{{ texts.amount }}</th>
      </tr>
    </thead>
    <tbody>
      {% for line, amount in rows %}
      <tr>
        <td class="multiline">{{ line.description }}</td>
        <td>{{ formatter.format_decimal(line.qty) }}</td>
        <td>{{ formatter.format_money(line.unit_price) }}</td>
        <td>{{ formatter.format_decimal(line.vat_pct) }}%</td>
        <td>{{ formatter.format_money(amount) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>

  <section class="summary">
    <table class="totals">
      <tr><td>{{ texts.subtotal }}</td><td>{{ formatter.format_money(totals.subtotal) }}</td></tr>
      {% for vat in totals.vat_amounts %}
      <tr>
        <td>{{ texts.vat }} {{ formatter.format_decimal(vat.vat_pct) }}%</td>
        <td>{{ formatter.format_money(vat.amount) }}</td>
      </tr>
      {% endfor %}
      {% if totals.rounding %}
      <tr><td>{{ texts.rounding }}</td><td>{{ formatter.format_money(totals.rounding) }}</td></tr>
      {% endif %}
      <tr class="total"><td>{{ texts.total }}</td><td>{{ formatter.format_money(totals.total) }}</td></tr>
    </table>
    <p>{{ texts.closing }}</p>
    {% if company %}
    <footer>
      {% if company.vat_number %}<span>{{ texts.vat_number }} {{ company.vat_number }}</span>{% endif %}
      {% if company.bank_account %}<span>{{ texts.bank_account }} {{ company.bank_account }}</span>{% endif %}
    </footer>
    {% endif %}
  </section>
</body>
</html>
