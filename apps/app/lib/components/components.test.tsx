import "../i18n";

import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { type ReactElement, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { ServicesProvider } from "../platform/ServicesProvider";
import { fontAssets } from "../theme";
import {
  Button,
  ConfirmDialog,
  OverlayProvider,
  Sheet,
  TextField,
  type ToastOptions,
  ToggleRow,
  useToast,
} from ".";

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderWithProviders(element: ReactElement) {
  const device = createFakeServices({ apiUrl: "http://127.0.0.1" });
  await loadAsync(fontAssets);
  render(
    <ServicesProvider services={device.services}>
      <SafeAreaProvider initialMetrics={SAFE_AREA}>
        <OverlayProvider>{element}</OverlayProvider>
      </SafeAreaProvider>
    </ServicesProvider>,
  );
  return device;
}

function queryButton(name: string) {
  return screen.queryByRole("button", { name });
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole("button", { name }));
}

function SheetWithDialog() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button label="Move" onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        title="Folders"
        onClose={() => setIsSheetVisible(false)}
      >
        <Button label="New folder" onPress={() => setIsDialogVisible(true)} />
      </Sheet>
      <ConfirmDialog
        visible={isDialogVisible}
        title="Name the folder"
        confirmLabel="Create"
        onConfirm={jest.fn()}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

function ToastButton(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

afterEach(() => jest.useRealTimers());

describe("controls", () => {
  test("a loading button ignores a press", async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <Button loading label="Send" onPress={onPress} />,
    );

    await pressButton("Send");

    expect(onPress).not.toHaveBeenCalled();
  });

  test("a toggle row is one switch", async () => {
    const onValueChange = jest.fn();
    await renderWithProviders(
      <ToggleRow title="Reminders" value onValueChange={onValueChange} />,
    );

    await userEvent.press(screen.getByRole("switch", { checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });

  test("a field announces its error", async () => {
    const { controls } = await renderWithProviders(
      <TextField label="Name" error="Enter a name" />,
    );

    expect(controls.screenReader.getAnnouncements()).toEqual(["Enter a name"]);
  });
});

describe("sheets and dialogs", () => {
  test("only the top layer is reachable", async () => {
    await renderWithProviders(<SheetWithDialog />);

    await pressButton("Move");
    await pressButton("New folder");

    expect(queryButton("Create")).toBeOnTheScreen();
    expect(queryButton("New folder")).toBeNull();
    expect(queryButton("Move")).toBeNull();
  });

  test("closing a sheet makes the screen reachable again", async () => {
    await renderWithProviders(<SheetWithDialog />);
    await pressButton("Move");

    await pressButton("Close");

    expect(queryButton("Move")).toBeOnTheScreen();
  });

  test("the focus moves to the title and back to the opening button", async () => {
    const { services } = await renderWithProviders(<SheetWithDialog />);
    const moveFocus = jest.spyOn(services.screenReader, "moveFocus");

    await pressButton("Move");
    await waitFor(() => expect(moveFocus).toHaveBeenCalled());
    await pressButton("Close");

    expect(moveFocus.mock.calls.map(([view]) => view.props.role)).toEqual([
      "heading",
      "button",
    ]);
  });

  test("Android Back closes only the top layer", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderWithProviders(<SheetWithDialog />);
    await pressButton("Move");
    await pressButton("New folder");
    platform.restore();

    act(
      () =>
        void addListener.mock.lastCall?.[1]({
          type: "hardwareBackPress",
          timeStamp: 0,
        }),
    );

    expect(queryButton("Create")).toBeNull();
    expect(queryButton("New folder")).toBeOnTheScreen();
  });
});

describe("toasts", () => {
  test("an error shows its support code", async () => {
    await renderWithProviders(
      <ToastButton message="No connection" supportCode="NET-01" />,
    );

    await pressButton("Show");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "No connection Error code NET-01",
    );
  });

  test("the action runs once and dismisses the toast", async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <ToastButton message="Moved" action={{ label: "Undo", onPress }} />,
    );
    await pressButton("Show");

    await pressButton("Undo");

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a toast disappears after its timeout", async () => {
    await renderWithProviders(<ToastButton message="Saved" />);
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole("button", { name: "Show" }));
    expect(screen.getByText("Saved")).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText("Saved")).toBeNull();
  });
});
