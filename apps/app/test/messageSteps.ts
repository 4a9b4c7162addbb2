import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton } from "./testApp";

export const SUBJECT = "Decision in your case";
export const BODY = "We have approved your application.";
export const APPOINTMENT = {
  id: "eye-examination",
  title: "Eye examination",
  start: "2027-01-26T09:30:00.000Z",
  end: "2027-01-26T10:15:00.000Z",
  location: "Eye clinic, entrance J3",
};

export function openLink({ id }) {
  act(() => router.push(`/message/${id}`));
}

/** `app` is the result of `setUpTestApp`. */
export function createMessageSteps(app) {
  function addMessage(fields = {}) {
    return app.api.addMessage({ subject: SUBJECT, body: BODY, ...fields });
  }

  function pressRow() {
    return pressButton(new RegExp(`pened, .*${SUBJECT}`));
  }

  async function openMessage(fields = {}) {
    const message = addMessage(fields);
    await app.signIn();
    await pressRow();
    return message;
  }

  return { addMessage, pressRow, openMessage };
}
