import csv
import unittest
from pathlib import Path
from tempfile import TemporaryDirectory
from unittest.mock import patch

import numpy as np
from PIL import Image

from leafmark_training.catalogue import SPECIES_IDS
from leafmark_training.dataset import NO_PLANT, OTHER_SPECIES, hash_dataset, hash_text, read_manifest
from leafmark_training.paths import SPLITS_DIRECTORY, WARM_START_DIRECTORY
from leafmark_training.splits import get_fold, split_photos


def read_frozen_list(name):
    with (SPLITS_DIRECTORY / f"{name}.csv").open(newline="") as file:
        return {row["file"]: row["set"] for row in csv.DictReader(file)}


def list_files(photos):
    return sorted(photo.file for photo in photos)


class SplitPhotosTest(unittest.TestCase):
    def setUp(self):
        self.directory = Path(self.enterContext(TemporaryDirectory()))
        self.enterContext(patch("leafmark_training.duplicates.get_or_compute", lambda _, compute: compute()))
        self.rows = [["file", "speciesId", "part", "background", "source", "specimenGroup"]]

    def add_photo(self, file, group="", species_id="quercus-robur", source="survey", copy_of=None):
        pixels = np.random.default_rng(hash_text(copy_of or file)).integers(
            256, size=(12, 12), dtype=np.uint8
        )
        Image.fromarray(pixels).resize((90, 60) if copy_of else (180, 120)).save(
            self.directory / file, "JPEG"
        )
        self.rows.append([file, species_id, "leaf", "natural", source, group])

    def read_photos(self):
        (self.directory / "manifest.csv").write_text("".join(",".join(row) + "\n" for row in self.rows))
        return read_manifest(self.directory)

    def create_splits(self, test=(), tuning=(), quantization=(), mislabelled=()):
        lists = {"test": test, "tuning": tuning, "quantization": quantization, "mislabelled": mislabelled}
        for name, files in lists.items():
            (self.directory / f"{name}.csv").write_text(
                "file,set\n" + "".join(f"{file},foliage\n" for file in files)
            )
        return split_photos(self.read_photos(), self.directory)

    def test_withholds_every_photo_of_a_test_tree_in_any_source(self):
        self.add_photo("test", "tree-1")
        self.add_photo("same-tree", "tree-1", source="scans")
        self.add_photo("other-tree", "tree-2")
        self.add_photo("other-species", "tree-1", "fagus-sylvatica")
        splits = self.create_splits(["test"], ["same-tree", "other-tree"], ["test", "other-species"])
        self.assertEqual(list_files(splits.test), ["test"])
        self.assertEqual(list_files(splits.training), ["other-species", "other-tree"])
        self.assertEqual(list_files(splits.tuning), ["other-tree"])
        self.assertEqual(list_files(splits.quantization), ["other-species"])

    def test_neither_trains_nor_tunes_on_a_mislabelled_photo(self):
        self.add_photo("oak")
        self.add_photo("beech")
        splits = self.create_splits(tuning=["oak", "beech"], mislabelled=["beech"])
        self.assertEqual((list_files(splits.training), list_files(splits.tuning)), (["oak"], ["oak"]))

    def test_treats_ungrouped_photos_as_separate_trees(self):
        self.add_photo("test")
        self.add_photo("training")
        self.assertEqual(list_files(self.create_splits(["test"]).training), ["training"])

    def test_withholds_the_whole_taxon_of_a_plant_outside_the_catalogue(self):
        for file, group in {"ivy-1": "hedera:1", "ivy-2": "hedera:2", "rose": "rosa:1"}.items():
            self.add_photo(file, group, OTHER_SPECIES)
        self.assertEqual(list_files(self.create_splits(["ivy-1"]).training), ["rose"])

    def test_withholds_resized_copies_of_a_test_photo_and_keeps_one_of_any_other(self):
        for file in ("test", "training"):
            self.add_photo(file)
            self.add_photo(f"{file}-copy", source="mirror", copy_of=file)
        (photo,) = self.create_splits(["test"]).training
        self.assertIn(photo.file, ["training", "training-copy"])

    def test_tunes_on_training_plants_of_a_dataset_that_no_list_names(self):
        self.add_photo("oak")
        self.add_photo("dog", species_id=NO_PLANT)
        splits = self.create_splits(["absent"], ["absent"])
        self.assertEqual((list_files(splits.test), list_files(splits.tuning)), ([], ["oak"]))

    def test_puts_related_sources_in_one_fold_and_synthetic_photos_in_none(self):
        for source in ("leafsnap-field", "leafsnap-lab", "imageclef2011-scan", "imageclef2013", "synthetic"):
            self.add_photo(source, source=source)
        folds = {photo.source: get_fold(photo) for photo in self.read_photos()}
        self.assertEqual(folds["leafsnap-field"], folds["leafsnap-lab"])
        self.assertEqual(folds["imageclef2011-scan"], folds["imageclef2013"])
        self.assertEqual([source for source, fold in folds.items() if fold < 0], ["synthetic"])

    def test_dataset_hash_depends_on_labels_and_content_but_not_on_order(self):
        self.add_photo("first")
        self.add_photo("second")
        hashes = [hash_dataset(self.read_photos())]
        self.assertEqual(hash_dataset(self.read_photos()[::-1]), hashes[0])
        self.rows[1][1] = "fagus-sylvatica"
        hashes.append(hash_dataset(self.read_photos()))
        (self.directory / "first").write_bytes(b"other content")
        self.assertEqual(len({*hashes, hash_dataset(self.read_photos())}), 3)


class FrozenListsTest(unittest.TestCase):
    def test_no_test_photo_tunes_or_quantizes(self):
        for name in ("tuning", "quantization"):
            self.assertEqual(read_frozen_list("test").keys() & read_frozen_list(name).keys(), set())

    def test_the_warm_start_has_seen_no_source_of_the_field_sets(self):
        files = read_frozen_list("test") | read_frozen_list("tuning")
        sources = {
            Path(file).stem.rsplit("-", 1)[0]
            for file, name in files.items()
            if name not in ("leafsnap", "no-plant")
        }
        self.assertIn("wald2080", sources)
        self.assertEqual(sources & set((WARM_START_DIRECTORY / "sources.txt").read_text().split()), set())
        self.assertNotIn("bark101-inferred", sources)

    def test_each_set_holds_only_its_kind_of_photo(self):
        expected_ids = {"outside": [OTHER_SPECIES], "no-plant": [NO_PLANT]}
        for file, name in (read_frozen_list("test") | read_frozen_list("tuning")).items():
            self.assertIn(Path(file).parent.name, expected_ids.get(name, SPECIES_IDS))
