"""The development entry point, its fakes and its seed data. The product never imports it."""
