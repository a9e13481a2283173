@font-face {
	font-family: Rubik-Regular;
	src: url('../assets/fonts/Rubik-Regular.ttf');
}
@font-face {
	font-family: Rubik-Medium;
	src: url('../assets/fonts/Rubik-Medium.ttf');
}
@font-face {
	font-family: Rubik-Bold;
	src: url('../assets/fonts/Rubik-Bold.ttf');
}
@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

body {
	margin: 0;
	overflow: hidden;
}

/* On a wide window the app keeps a phone's width. */
#root {
	display: flex;
	height: 100dvh;
	max-width: 480px;
	margin: 0 auto;
}

/* A field's own frame shows the focus. */
input,
textarea {
	outline: none;
}

/* A field of several lines grows with its text, as on a phone. */
textarea {
	field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. With no size, a list there would take its rows for empty, draw
 * them all, and download their pictures.
 */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
