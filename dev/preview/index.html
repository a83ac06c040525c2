<!doctype html><title>Aaspaas preview</title>
