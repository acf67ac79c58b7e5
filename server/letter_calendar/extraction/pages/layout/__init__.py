"""Orders the positioned lines of a page into blocks, rows and cells."""
