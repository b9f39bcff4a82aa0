"""Command line: see docs/recognition.md."""

from argparse import ArgumentParser
from pathlib import Path

from .build import build_models
from .dataset import Photo, read_manifest
from .plates import check_plates
from .scoring import write_model_outputs
from .splits import split_photos


def main() -> None:
    parser = ArgumentParser(prog="python -m leafmark_training")
    commands = parser.add_subparsers(dest="command", required=True)
    build = commands.add_parser("build", help="rebuild server/models and print the tuning set's figures")
    build.add_argument("--synthetic", type=Path, required=True, help="output of `npm run synthetic`")
    build.add_argument("--no-warm-start", action="store_true", help="use nothing learnt from other photos")
    score = commands.add_parser("score", help="write the test set's outputs for `npm run bench:recognition`")
    plates = commands.add_parser("plates", help="rank the guide's leaf plates with a photos-only head")
    for command in (build, score, plates):
        command.add_argument("datasets", type=Path, nargs="+", help="directories with a manifest.csv")
        command.add_argument("--threads", type=int, default=0, help="encoder threads; default: one a core")
    arguments = parser.parse_args()

    def read_dataset(directory: Path) -> list[Photo]:
        if not (directory / "manifest.csv").is_file():
            parser.error(f"dataset {directory} has no manifest.csv")
        return read_manifest(directory)

    photos = [photo for directory in arguments.datasets for photo in read_dataset(directory)]
    if arguments.command == "build":
        synthetic_photos = read_dataset(arguments.synthetic)
        build_models(photos, synthetic_photos, arguments.threads, has_warm_start=not arguments.no_warm_start)
    elif arguments.command == "plates":
        check_plates(photos, arguments.threads)
    elif test_photos := list(split_photos(photos).test):
        write_model_outputs(test_photos, arguments.threads)
    else:
        parser.error("the datasets hold no file of training/splits/test.csv")


main()
