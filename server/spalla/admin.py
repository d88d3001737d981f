"""The staff CLI with production settings: `python -m spalla.admin`."""

from spalla.startup import skip_garbage_collection

with skip_garbage_collection():
    from spalla.commands import create_cli
    from spalla.production.context import create_production_context

    if __name__ == "__main__":
        create_cli(create_production_context)()
