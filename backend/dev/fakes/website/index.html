<!doctype html>
<html lang="en">
  <title>Maasveld Verwarming</title>
  <nav><a href="/maintenance.html">Maintenance</a></nav>
  <p>We install and repair boilers, heat pumps and radiators for homes and small businesses.</p>
  <p>Our service area is Venlo, Tegelen, Blerick, Roermond and, in Germany, Nettetal.</p>
  <p>New installations come with a warranty of 2 years on parts and labour.</p>
</html>
