import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./testApp";

const ANY_ROW = /^(Unopened|Opened), /;
const ROW_HEIGHT = 80;
// Fixed, so that the number of date headings does not depend on the time of day.
const NEWEST_RECEIVED_AT = Date.parse("2026-06-15T12:00:00Z");

/** "Letter 0" is the newest. */
export function addMessages(api, count: number) {
  for (let index = 0; index < count; index++) {
    const receivedAt = new Date(NEWEST_RECEIVED_AT - index * 1000);
    api.addMessage({
      subject: `Letter ${index}`,
      receivedAt: receivedAt.toISOString(),
    });
  }
}

/** By label, because a role query over a full list takes seconds. */
function matchRow(subject: string) {
  return new RegExp(`${ANY_ROW.source}.*, ${subject}, `);
}

export function findRow(subject: string) {
  return screen.findByLabelText(matchRow(subject));
}

export function queryRow(subject: string) {
  return screen.queryByLabelText(matchRow(subject));
}

export function getRows() {
  return screen.getAllByLabelText(ANY_ROW);
}

export function scrollToRow(index: number) {
  fireEvent.scroll(getRows()[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 400, height: 1_000_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

export async function runRowAction(subject: string, actionName: string) {
  fireEvent(await findRow(subject), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

export async function pullToRefresh() {
  const [list] = screen.UNSAFE_root.findAll(
    ({ props }) => props.refreshControl !== undefined,
  );
  await act(async () => list?.props.refreshControl.props.onRefresh());
}

export async function switchMailbox(ownerName: string) {
  await pressButton(/switch mailbox$/);
  await pressButton(new RegExp(`^${ownerName}, (Your|Read)`));
}
