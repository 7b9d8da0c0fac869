import sys
from pathlib import Path

import click

from crewline.addresses.geonames import GeoNamesFile, GeoNamesFormatError, parse_geonames
from crewline.addresses.postal_codes import replace_postal_codes
from crewline.cli.context import pass_server_context
from crewline.runtime.context import ServerContext


@click.command()
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@pass_server_context
async def import_postal_codes(context: ServerContext, /, path: Path) -> None:
    """Replace the postal codes of the countries in PATH, an unzipped GeoNames file."""
    rows, skipped_line_count = _read_geonames_file(path)
    async with context.begin_transaction() as session:
        with click.progressbar(length=len(rows), label="Storing", file=sys.stderr) as progress_bar:
            await replace_postal_codes(session, rows, progress_bar.update)
    countries = ", ".join(sorted({row.country for row in rows}))
    click.echo(f"Imported postal codes of {countries}: {len(rows):,}")
    if skipped_line_count:
        click.echo(f"Skipped lines without coordinates: {skipped_line_count:,}")


def _read_geonames_file(path: Path) -> GeoNamesFile:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
        with click.progressbar(
            lines, label="Reading", file=sys.stderr, update_min_steps=1000
        ) as tracked_lines:
            return parse_geonames(tracked_lines)
    except UnicodeDecodeError:
        message = f"{path} is not UTF-8 text; pass the .txt file from the GeoNames archive"
        raise click.ClickException(message) from None
    except GeoNamesFormatError as error:
        raise click.ClickException(f"{path}: {error}; nothing was imported") from None
