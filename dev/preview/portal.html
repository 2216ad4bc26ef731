<!doctype html>
<title>Portal</title>
