<!doctype html>
<title>A page of the preview origin, where tests prepare localStorage</title>
