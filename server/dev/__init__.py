"""Development entry, local stand-ins and sample data. The server wheel excludes this package."""
