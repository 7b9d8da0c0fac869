from crewline.domains import load_metadata


def dump_database(database_connection):
    """Return the rows of every table as sorted text, by table name."""
    return {
        name: sorted(row for (row,) in database_connection.execute(f"SELECT t::text FROM {name} t"))
        for name in load_metadata().tables
    }
