import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"

import { DatePicker } from "@/services/native/date-picker"

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}))

/** Returns the options of the inline picker on iOS, and of the opened dialog on Android. */
function openPicker() {
  const onChange = jest.fn()
  render(
    <DatePicker
      label="Visit date"
      value="1965-06-08"
      minimumDate="1900-01-01"
      maximumDate="2026-10-12"
      onChange={onChange}
      onError={jest.fn()}
    >
      {null}
    </DatePicker>,
  )
  const control = screen.getByLabelText(/Visit date/)
  if (Platform.OS === "ios") {
    return { onChange, options: control.props }
  }
  fireEvent.press(control)
  return { onChange, options: (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0] }
}

describe.each(["Pacific/Honolulu", "Pacific/Kiritimati"])("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))

  it("opens at local noon of the date", () => {
    const { options } = openPicker()

    expect(options.value).toEqual(new Date(1965, 5, 8, 12))
  })

  it("allows dates before 1970", () => {
    const { options } = openPicker()

    expect(options.minimumDate).toEqual(new Date(1900, 0, 1))
  })

  it("allows all of the maximum date", () => {
    const { options } = openPicker()

    expect(options.maximumDate).toEqual(new Date(2026, 9, 12, 23, 59, 59, 999))
  })

  it.each([0, 23])("reports the local date of a selection at %i:30", (hour) => {
    const { options, onChange } = openPicker()

    options.onValueChange({}, new Date(2026, 9, 11, hour, 30))

    expect(onChange).toHaveBeenCalledWith("2026-10-11")
  })
})
