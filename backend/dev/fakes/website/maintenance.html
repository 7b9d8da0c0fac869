<!doctype html>
<html lang="en">
  <title>Maintenance contracts</title>
  <p>A maintenance contract includes a yearly check and priority when something breaks.</p>
  <table>
    <tr>
      <th>Contract</th>
      <th>Per month</th>
    </tr>
    <tr>
      <td>Basic</td>
      <td>€9.50</td>
    </tr>
    <tr>
      <td>Complete, with parts</td>
      <td>€16.50</td>
    </tr>
  </table>
</html>
