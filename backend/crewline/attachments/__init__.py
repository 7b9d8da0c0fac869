"""Files on the server's disk, for every feature that stores one."""
