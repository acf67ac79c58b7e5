"""A private production deployment on loopback, for the fault tests and the benchmarks."""
