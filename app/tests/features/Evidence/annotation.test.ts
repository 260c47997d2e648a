import { fitSize, toCanvasPoint } from "@/common/drawing/geometry";
import {
  buildArrowPath,
  layOutLabel,
} from "@/features/Evidence/services/annotation";

const photo = { width: 1600, height: 1200 };

const layOutText = (text: string, x: number, y: number, size = photo) =>
  layOutLabel({ tool: "label", color: "red", position: { x, y }, text }, size);

test("a portrait photo fits the height of a landscape stage", () => {
  expect(
    fitSize({ width: 1500, height: 2000 }, { width: 1000, height: 600 }),
  ).toEqual({ width: 450, height: 600 });
});

test("a touch maps to the photo's pixels", () => {
  expect(toCanvasPoint({ x: 100, y: 50 }, 0.5, photo)).toEqual({
    x: 200,
    y: 100,
  });
});

test("a touch outside the photo stays on its edge", () => {
  expect(toCanvasPoint({ x: -20, y: 900 }, 0.5, photo)).toEqual({
    x: 0,
    y: 1200,
  });
});

test("an arrow's head is at the end of the drag", () => {
  expect(buildArrowPath({ x: 0, y: 100 }, { x: 200, y: 100 }, 10)).toBe(
    "M0 100L200 100M157 125L200 100L157 75",
  );
});

test("a label at a corner moves inside the photo", () => {
  expect(layOutText("Leak", 1600, 0)).toEqual([
    { text: "Leak", x: 1536, y: 50 },
  ]);
});

test("a label wider than the photo wraps between words", () => {
  const narrowPhoto = { width: 400, height: 1600 };

  const lines = layOutText("Guard is missing here", 200, 800, narrowPhoto);

  expect(lines.map(({ text }) => text)).toEqual(["Guard is", "missing here"]);
});
