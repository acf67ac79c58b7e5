"""Word lists. Terms are comma-separated, in lower case, and can be regular expressions."""
