from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from spalla.cli import OrderArgument, get_context, print_json, resolve_order_id, warn_if_unsent
from spalla.errors import DomainError, ErrorCode
from spalla.meshes import publishing
from spalla.meshes.isolation import run_preparation
from spalla.meshes.preparation.options import Axis, PreparationOptions, Units
from spalla.meshes.service import load_published_mesh, read_glb

commands = typer.Typer()

_DEFAULTS = PreparationOptions()


def _parse_axis(text: str) -> Axis:
    try:
        return Axis(text)
    except ValueError as error:
        raise typer.BadParameter(f"{text!r} is not one of {', '.join(Axis)}.") from error


InputArgument = Annotated[
    Path,
    typer.Argument(metavar="INPUT", exists=True, dir_okay=False, help="A GLB, OBJ or PLY file."),
]
OutputArgument = Annotated[
    Path, typer.Argument(metavar="OUTPUT", dir_okay=False, help="The GLB file to write.")
]
UnitsOption = Annotated[Units, typer.Option(case_sensitive=False, help="The units of INPUT.")]
UpOption = Annotated[
    Axis,
    typer.Option(parser=_parse_axis, metavar="AXIS", help="The axis that points up, such as +z."),
]
FrontOption = Annotated[
    Axis, typer.Option(parser=_parse_axis, metavar="AXIS", help="The axis that the chest faces.")
]
LowerCutOption = Annotated[float, typer.Option(help="Lower the neck cut by this distance.")]


@commands.command()
def prepare_mesh(
    input_path: InputArgument,
    output_path: OutputArgument,
    units: UnitsOption = _DEFAULTS.units,
    up: UpOption = _DEFAULTS.up,
    front: FrontOption = _DEFAULTS.front,
    lower_cut_mm: LowerCutOption = _DEFAULTS.lower_cut_mm,
) -> None:
    """Write the mesh that publish-mesh would publish, for inspection."""
    options = PreparationOptions(units=units, up=up, front=front, lower_cut_mm=lower_cut_mm)
    if output_path.exists() and output_path.samefile(input_path):
        raise DomainError(ErrorCode.INVALID_REQUEST, "OUTPUT must not be the INPUT file.")
    with TemporaryDirectory() as directory:
        glb_path = Path(directory, "shoulder.glb")
        summary = run_preparation(input_path, glb_path, options)
        _write_output(output_path, glb_path.read_bytes())
    print_json(summary)


@commands.command()
def publish_mesh(
    cli_context: typer.Context,
    order: OrderArgument,
    input_path: InputArgument,
    units: UnitsOption = _DEFAULTS.units,
    up: UpOption = _DEFAULTS.up,
    front: FrontOption = _DEFAULTS.front,
    lower_cut_mm: LowerCutOption = _DEFAULTS.lower_cut_mm,
) -> None:
    """Remove the head from a mesh, publish the shoulders and email the player."""
    options = PreparationOptions(units=units, up=up, front=front, lower_cut_mm=lower_cut_mm)
    context = get_context(cli_context)
    order_id = resolve_order_id(context, order)
    with input_path.open("rb") as source:
        publication = publishing.publish_mesh(context, order_id, source, input_path.name, options)
    print_json(publication)
    warn_if_unsent(publication.email_status)


@commands.command()
def download_mesh(
    cli_context: typer.Context, order: OrderArgument, output_path: OutputArgument
) -> None:
    """Write the published mesh, to which the placement refers."""
    context = get_context(cli_context)
    mesh = load_published_mesh(context, resolve_order_id(context, order))
    _write_output(output_path, read_glb(context.media_store, mesh))


def _write_output(output_path: Path, glb: bytes) -> None:
    try:
        output_path.write_bytes(glb)
    except OSError as error:
        message = f"Cannot write to {output_path}: {error.strerror}."
        raise DomainError(ErrorCode.INVALID_REQUEST, message) from error
