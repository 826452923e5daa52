import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export const activeClassSlice = createSlice({
	name: "activeClass",
	initialState: null as string | null,
	reducers: { classSelected: (_, { payload: classId }: PayloadAction<string>) => classId },
})
