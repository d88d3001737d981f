"""The staff CLI with development settings: `python -m dev.admin`."""

from spalla.startup import skip_garbage_collection

with skip_garbage_collection():
    from dev.context import create_dev_context
    from spalla.commands import create_cli

    if __name__ == "__main__":
        create_cli(create_dev_context)(prog_name="npm run admin --")
