"""Command line: see docs/recognition.md."""

from argparse import ArgumentParser
from pathlib import Path

from .build import build_models
from .plates import check_plates


def main() -> None:
    parser = ArgumentParser(prog="python -m leafmark_training")
    commands = parser.add_subparsers(dest="command", required=True)
    build = commands.add_parser("build", help="rebuild server/models and print the model card's figures")
    build.add_argument("--synthetic", type=Path, help="output of `npm run synthetic`; rendered when omitted")
    plates = commands.add_parser("plates", help="rank the guide's leaf plates with a photos-only head")
    for command in (build, plates):
        command.add_argument("dataset", type=Path, help="directory with manifest.csv")
        command.add_argument("--threads", type=int, default=0, help="encoder threads; default: one a core")
    arguments = parser.parse_args()

    if not (arguments.dataset / "manifest.csv").is_file():
        parser.error(f"dataset {arguments.dataset} has no manifest.csv")
    if arguments.command == "build":
        build_models(arguments.dataset, arguments.synthetic, arguments.threads)
    else:
        check_plates(arguments.dataset, arguments.threads)


main()
